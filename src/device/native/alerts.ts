import {type AudioPlayer, createAudioPlayer, setAudioModeAsync} from 'expo-audio';
import {Vibration} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import alarmSound from '../../assets/alarm.wav';
import type {AlertDevice} from '../system';

const ALARM_VIBRATION_MS = [0, 700, 200, 700, 200, 700];

let alarmPlayer: AudioPlayer | undefined;

async function playAlarmSound(): Promise<void> {
  // iOS lets a background app start audio only in a session that mixes with others.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
  alarmPlayer ??= createAudioPlayer(alarmSound);
  await alarmPlayer.seekTo(0);
  alarmPlayer.play();
}

export const alerts: AlertDevice = {
  playHaptic: () => trigger('impactHeavy', {enableVibrateFallback: true}),
  playAlarm() {
    Vibration.vibrate(ALARM_VIBRATION_MS);
    // During a phone call the audio session is unavailable, and the vibration has to do.
    playAlarmSound().catch(() => undefined);
  },
};
