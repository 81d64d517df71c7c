import {useNavigation} from '@react-navigation/native';
import {getBikeName} from '@roostline/core/garage/bikeName';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {
  describeReadingEffect,
  findRangeError,
  hoursTextSchema,
} from '@roostline/core/garage/readingRules';
import Gauge from 'lucide-react-native/icons/gauge';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/feedback/Notice';
import {Sheet} from '../../../components/feedback/Sheet';
import {showToast} from '../../../components/feedback/toast';
import {FieldError} from '../../../components/forms/FieldFrame';
import {useActionAfterClose} from '../../../components/hooks/useActionAfterClose';
import {useSaveAction} from '../../../components/hooks/useSaveAction';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {logReading, voidReading} from '../../../garage/readings';
import {useAppDispatch} from '../../../store/hooks';
import {spacing} from '../../../theme';
import {STATUS_ICONS, STATUS_TONES} from '../shared/StatusBadge';
import {HoursStepper} from './HoursStepper';

const QUICK_ADDITIONS_HOURS = [0.5, 1, 2, 5];

function ReadingEffectNotice({
  summary,
  hours,
}: {
  summary: BikeSummary;
  hours: number | undefined;
}): ReactElement {
  const formatter = useFormatter();
  if (hours === undefined || hours === summary.ledger.currentHours) {
    return <Notice tone="muted" icon={Gauge} message="Enter what the hour meter shows" />;
  }
  const {status, message} = describeReadingEffect(summary, hours, formatter);
  return <Notice tone={STATUS_TONES[status]} icon={STATUS_ICONS[status]} message={message} />;
}

export interface LogHoursSheetProps {
  summary: BikeSummary;
  isVisible: boolean;
  onClose: () => void;
}

/** Holds the state of one opening; `useLogHoursSheet` remounts it for the next. */
export function LogHoursSheet({summary, isVisible, onClose}: LogHoursSheetProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const {bike, currentHours} = summary.ledger;
  const [text, setText] = useState(currentHours.toFixed(1));
  const [submittedText, setSubmittedText] = useState<string>();
  const {closeAndRun, runPendingAction} = useActionAfterClose(onClose);

  const {data: hours, error: parseError} = hoursTextSchema.safeParse(text);
  const rangeError =
    hours === undefined ? undefined : findRangeError(currentHours, hours, formatter);
  const validHours = rangeError ? undefined : hours;
  // A half-typed number is usually out of range, so the error waits for Save.
  const error = text === submittedText ? (parseError?.issues[0]?.message ?? rangeError) : undefined;

  function addHours(addedHours: number): void {
    setText(Math.max(0, (hours ?? currentHours) + addedHours).toFixed(1));
  }

  const save = useSaveAction(
    (savedHours: number) => ({
      savedHours,
      readingId: dispatch(logReading({bikeId: bike.id, hours: savedHours})),
    }),
    ({savedHours, readingId}) => {
      onClose();
      showToast(`Logged ${formatter.formatHours(savedHours).text}`, {
        action: {label: 'Undo', onPress: () => dispatch(voidReading(readingId))},
      });
    },
  );

  function saveReading(): void {
    setSubmittedText(text);
    if (validHours !== undefined) {
      void save.run(validHours);
    }
  }

  function openCorrection(): void {
    closeAndRun(() => navigation.navigate('CorrectMeter', {bikeId: bike.id, hoursText: text}));
  }

  return (
    <Sheet
      title="Log hours"
      isVisible={isVisible}
      onClose={onClose}
      onClosed={runPendingAction}
      footer={<Button label="Save reading" isBusy={save.isRunning} onPress={saveReading} />}>
      <Text color="muted" align="center">
        {getBikeName(bike)} · last reading {formatter.formatHours(currentHours).text}
      </Text>
      <HoursStepper
        text={text}
        isInvalid={error !== undefined}
        onChangeText={setText}
        onAddHours={addHours}
        onSubmit={saveReading}
      />
      {error !== undefined && <FieldError message={error} />}
      {error !== undefined && rangeError !== undefined ? (
        <Button variant="outline" icon={Gauge} label="Correct meter" onPress={openCorrection} />
      ) : (
        <>
          <Row isWrapping style={styles.additions}>
            {QUICK_ADDITIONS_HOURS.map(addedHours => (
              <Button
                key={addedHours}
                variant="pill"
                label={`+${addedHours}`}
                accessibilityLabel={`+${addedHours} h`}
                onPress={() => addHours(addedHours)}
                style={styles.addition}
              />
            ))}
          </Row>
          <ReadingEffectNotice summary={summary} hours={validHours} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  additions: {justifyContent: 'center'},
  addition: {minWidth: 66, paddingHorizontal: spacing.md},
});
