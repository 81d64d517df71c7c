import {composePositionMessage} from '@roostline/core/pitCard/position';
import type {Fix} from '@roostline/core/geo/point';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../../account/useAccount';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {showToast} from '../../../components/feedback/toast';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {useNow} from '../../../components/hooks/useClock';
import {Row} from '../../../components/layout/Row';
import {usePosition} from '../../../recording/usePosition';
import {MissingPosition, PositionReadout} from './PositionReadout';

const AGE_REFRESH_INTERVAL_MS = 1000;

export interface EmergencyActionsProps {
  riderName: string;
  phoneNumber?: string;
}

/** The position with its two actions. Only this part of the card re-renders on each fix. */
export function EmergencyActions({riderName, phoneNumber}: EmergencyActionsProps): ReactElement {
  const {devices, recorder} = useAccount();
  const formatter = useFormatter();
  const fix = usePosition();
  useNow(AGE_REFRESH_INTERVAL_MS);
  const ageSec = recorder.position.getFixAgeMs() / 1000;

  const call = useAsyncAction(devices.handoffs.callNumber, () =>
    showToast('This phone could not start the call. Dial the number by hand.', {tone: 'danger'}),
  );
  const sendPosition = useAsyncAction(
    (sentFix: Fix) =>
      devices.handoffs.composeTextMessage({
        phoneNumber,
        body: composePositionMessage(riderName, sentFix, ageSec, formatter),
      }),
    () => showToast('No messaging app opened. Tap the position to copy it.', {tone: 'danger'}),
  );

  return (
    <>
      {fix ? <PositionReadout fix={fix} ageSec={ageSec} /> : <MissingPosition />}
      <Row isWrapping>
        {phoneNumber !== undefined && (
          <Button
            label="Call"
            icon={Phone}
            isLarge
            onPress={() => call.run(phoneNumber)}
            style={styles.button}
          />
        )}
        <Button
          label="Send position"
          variant="outline"
          isLarge
          isDisabled={!fix}
          onPress={() => fix && sendPosition.run(fix)}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
