import {getBikeName} from '@roostline/core/garage/bikeName';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import {Fragment, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {ToggleRow} from '../../../components/forms/ToggleRow';
import {IconButton} from '../../../components/IconButton';
import {Columns} from '../../../components/layout/Columns';
import {Divider} from '../../../components/layout/Divider';
import {Fill, Row} from '../../../components/layout/Row';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useDevices} from '../../../device/devices';
import type {ScreenProps} from '../../../navigation/params';
import {useCheckedIds, useChecklist} from '../../../pitCard/hooks';
import {useRecord} from '../../../store/hooks';
import {spacing} from '../../../theme';

export function ChecklistScreen({navigation, route}: ScreenProps<'Checklist'>): ReactElement {
  const {alerts} = useDevices();
  const bike = useRecord('bikes', route.params.bikeId);
  const {id, items} = useChecklist();
  const [checkedIds, setCheckedIds] = useCheckedIds(route.params.bikeId);
  const checkedCount = items.filter(item => checkedIds.includes(item.id)).length;
  const isComplete = checkedCount === items.length;

  function toggleItem(itemId: string, isChecked: boolean): void {
    alerts.playHaptic();
    setCheckedIds(
      isChecked ? [...checkedIds, itemId] : checkedIds.filter(checkedId => checkedId !== itemId),
    );
  }

  function openForm(): void {
    navigation.navigate('ChecklistForm');
  }

  const editButton = <IconButton icon={Pencil} label="Edit checklist" onPress={openForm} />;
  return (
    <Screen header={<ScreenHeader title="Pre-ride checks" actions={editButton} />}>
      {items.length === 0 ? (
        <EmptyState
          icon={ListChecks}
          title="No checks yet"
          message="List what you check before every ride.">
          <Button label="Add checks" onPress={openForm} />
        </EmptyState>
      ) : (
        <Columns>
          <Card>
            <Row>
              <Fill>
                <Text color="muted">{bike ? getBikeName(bike) : 'Today'}</Text>
                <Text variant="figure" color={isComplete ? 'ok' : 'text'}>
                  {isComplete ? 'Ready to ride' : `${checkedCount} of ${items.length} checked`}
                </Text>
              </Fill>
              {checkedCount > 0 && (
                <Button variant="pill" label="Reset" onPress={() => setCheckedIds([])} />
              )}
            </Row>
            <ProgressBar
              label="Checks done"
              fraction={checkedCount / items.length}
              color={isComplete ? 'ok' : 'accent'}
            />
            <Text variant="caption" color="muted">
              Ticks clear overnight.
            </Text>
            <SyncMarker recordId={id} />
          </Card>
          <Card style={styles.list}>
            {items.map((item, index) => (
              <Fragment key={item.id}>
                {index > 0 && <Divider />}
                <ToggleRow
                  role="checkbox"
                  label={item.text}
                  value={checkedIds.includes(item.id)}
                  onChange={isChecked => toggleItem(item.id, isChecked)}
                />
              </Fragment>
            ))}
          </Card>
        </Columns>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.xs, paddingVertical: spacing.sm}});
