import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Coins from 'lucide-react-native/icons/coins';
import Ruler from 'lucide-react-native/icons/ruler';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {updateSettings} from '../../account/settings';
import {useAccount} from '../../account/useAccount';
import {useSettings} from '../../account/useSettings';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Notice} from '../../components/feedback/Notice';
import {ToggleRow} from '../../components/forms/ToggleRow';
import {Row} from '../../components/layout/Row';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../store/hooks';
import {colors} from '../../theme';

export function PreferencesCard(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const {units, currency, notificationsEnabled} = useSettings();
  const hasCompletedPull = useAppSelector(state => state.records.hasCompletedPull);
  // A change saves the whole settings record, which would replace the one not yet pulled.
  if (!hasCompletedPull) {
    return <Notice message="Your preferences appear once this phone has synced." />;
  }
  return (
    <Card>
      <Row gap="md" isWrapping>
        <Ruler size={22} color={colors.accent} />
        <Text variant="subheading">Units</Text>
        <Row role="radiogroup" aria-label="Units" style={styles.unitChips}>
          <Chip
            label="Metric"
            isSelected={units === 'metric'}
            onPress={() => updateSettings(account, {units: 'metric'})}
          />
          <Chip
            label="Imperial"
            isSelected={units === 'imperial'}
            onPress={() => updateSettings(account, {units: 'imperial'})}
          />
        </Row>
      </Row>
      <ListRow
        icon={Coins}
        label="Currency"
        description={currency}
        onPress={() => navigation.navigate('ProfileForm')}
      />
      <ToggleRow
        role="switch"
        icon={Bell}
        label="Notifications"
        description="Service reminders"
        value={notificationsEnabled}
        onChange={isEnabled => updateSettings(account, {notificationsEnabled: isEnabled})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({unitChips: {marginLeft: 'auto'}});
