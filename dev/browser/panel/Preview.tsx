import {type ReactElement, useRef, useState} from 'react';
import {Logo} from '../../../src/components/illustrations/Logo';
import {createObservable} from '../../../src/store/createObservable';
import {useObservable} from '../../../src/store/useObservable';
import type {PhoneHandle} from '../phoneHandle';
import {DemoSignIn} from './DemoSignIn';
import {GpsSection} from './GpsSection';
import {HandoffSection} from './HandoffSection';
import {InboxSection} from './InboxSection';
import {NotificationSection} from './NotificationSection';
import {PhoneFrame} from './PhoneFrame';
import {PhoneSection} from './PhoneSection';
import {RetailerSection} from './RetailerSection';
import type {GpsPlayer} from './startGpsPlayer';
import {SystemScreen} from './SystemScreen';

const NO_ORIENTATION_LOCK = createObservable(undefined);

export function Preview({player}: {player: GpsPlayer}): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneHandle>();
  const [isRestarting, setIsRestarting] = useState(false);
  const [isRotated, setIsRotated] = useState(false);
  const orientationLock = useObservable(phone?.simulator.orientationLock ?? NO_ORIENTATION_LOCK);

  async function connectPhone(): Promise<void> {
    const handle = await frameRef.current?.contentWindow?.phone;
    player.setSimulator(handle?.simulator);
    setPhone(handle);
    setIsRestarting(false);
  }

  function restartApp(): void {
    player.setSimulator(undefined);
    setIsRestarting(true);
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <div className="preview">
      <PhoneFrame orientation={orientationLock ?? (isRotated ? 'landscape' : 'portrait')}>
        <iframe ref={frameRef} title="Phone" src="./phone.html" onLoad={connectPhone} />
        {phone ? (
          <SystemScreen simulator={phone.simulator} />
        ) : (
          <p className="starting hint">Starting Roostline…</p>
        )}
      </PhoneFrame>
      <aside aria-label="Simulator" className="panel" inert={isRestarting}>
        <header>
          <Logo size={56} />
          <div>
            <h1>Roostline</h1>
            <p className="hint">The real app and server, on a simulated phone</p>
          </div>
          {phone && <DemoSignIn phone={phone} />}
        </header>
        {phone && (
          <div className="columns">
            <div>
              <PhoneSection
                phone={phone}
                isRotated={isRotated}
                onRotate={() => setIsRotated(!isRotated)}
                onRestart={restartApp}
              />
              <GpsSection phone={phone} player={player} />
            </div>
            <div>
              <InboxSection />
              <NotificationSection simulator={phone.simulator} />
              <HandoffSection phone={phone} />
              <RetailerSection />
            </div>
          </div>
        )}
      </aside>
    </div>
  );
}
