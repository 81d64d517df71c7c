import {formatStopwatch} from '@roostline/core/units/formatTime';
import FileUp from 'lucide-react-native/icons/file-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RouteOff from 'lucide-react-native/icons/route-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {TrackThumbnail} from '../../../src/components/charts/TrackThumbnail';
import {useObservable} from '../../../src/store/useObservable';
import type {PhoneHandle} from '../phoneHandle';
import {FileButton, PanelButton, RadioRow, Section, SelectRow, useErrorMessage} from './controls';
import {
  BUILT_IN_RIDE_NAMES,
  type PlayableRide,
  createBuiltInRide,
  readGpxRide,
} from './playableRides';
import type {GpsPlayer} from './startGpsPlayer';
import {useAutoplay} from './useAutoplay';

const AUTOMATIC = 'Automatic';
const SPEED_OPTIONS = [1, 5, 10, 30, 60].map(value => ({value, label: `${value}×`}));

export function GpsSection({phone, player}: {phone: PhoneHandle; player: GpsPlayer}): ReactElement {
  const session = useObservable(phone.session.state);
  const account = session.status === 'signedIn' ? session.account : undefined;
  const {ride, positionMs, isPlaying, speed, isSignalLost, isOffCourse} = useObservable(
    player.state,
  );
  const [runAction, errorMessage] = useErrorMessage();
  const rideName = ride?.name ?? AUTOMATIC;
  const rideNames = [...new Set([AUTOMATIC, ...BUILT_IN_RIDE_NAMES, rideName])];

  const isRecording = account?.recorder.ride.getSnapshot()?.status === 'recording';
  useAutoplay(player, account);

  function chooseRide(chosen: PlayableRide | undefined): void {
    player.loadRide(chosen);
    if (account?.recorder.ride.getSnapshot()?.status === 'recording') {
      // A pause keeps the jump to the new start out of the recorded distance.
      account.recorder.pauseRide();
      account.recorder.resumeRide();
      player.updateSettings({isPlaying: chosen !== undefined});
    }
  }

  function chooseRideByName(name: string): void {
    const builtInName = BUILT_IN_RIDE_NAMES.find(candidate => candidate === name);
    chooseRide(builtInName && createBuiltInRide(builtInName));
  }

  function togglePlayback(): void {
    if (!ride || positionMs === ride.durationMs) {
      chooseRide(ride ?? createBuiltInRide());
    }
    player.updateSettings({isPlaying: !isPlaying});
  }

  return (
    <Section title="GPS" icon={SatelliteDish}>
      <div className="player">
        <TrackThumbnail outline={ride?.outline ?? ''} size={68} />
        <div>
          <strong>{ride?.name ?? 'Standing in the paddock'}</strong>
          {ride && <progress aria-label="Playback" value={positionMs} max={ride.durationMs} />}
          <p className="hint">
            {ride
              ? `${formatStopwatch(positionMs / 1000)} of ${formatStopwatch(ride.durationMs / 1000)}`
              : 'Press Record on the Map tab, or start a route, and the phone rides it.'}
            {ride && positionMs === 0 && ' · plays when you record'}
            {isRecording && positionMs === ride?.durationMs && ' · press Stop in the app'}
          </p>
        </div>
      </div>
      <SelectRow
        label="Ride"
        options={rideNames.map(name => ({value: name, label: name}))}
        value={rideName}
        onChange={chooseRideByName}
      />
      <RadioRow
        label="Speed"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={value => player.updateSettings({speed: value})}
      />
      <div className="buttons">
        <PanelButton
          label={isPlaying ? 'Halt' : 'Play'}
          icon={isPlaying ? Pause : Play}
          onClick={togglePlayback}
        />
        <FileButton
          label="Load a GPX"
          icon={FileUp}
          onChoose={file => runAction(async () => chooseRide(await readGpxRide(file)))}
        />
        <PanelButton
          label="Lose signal"
          icon={LocateOff}
          isPressed={isSignalLost}
          onClick={() => player.updateSettings({isSignalLost: !isSignalLost})}
        />
        <PanelButton
          label="Go off course"
          icon={RouteOff}
          isPressed={isOffCourse}
          onClick={() => player.updateSettings({isOffCourse: !isOffCourse})}
        />
      </div>
      {errorMessage}
    </Section>
  );
}
