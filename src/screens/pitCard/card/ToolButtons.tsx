import {useNavigation} from '@react-navigation/native';
import type {Bike} from '@roostline/core/records/garage';
import Fuel from 'lucide-react-native/icons/fuel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Ruler from 'lucide-react-native/icons/ruler';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Row} from '../../../components/layout/Row';
import {spacing} from '../../../theme';

function ToolButton(props: ButtonProps): ReactElement {
  return <Button variant="pill" style={styles.button} {...props} />;
}

export function ToolButtons({bike}: {bike?: Bike}): ReactElement {
  const {navigate} = useNavigation();
  return (
    <Row isWrapping>
      {bike?.stroke === '2T' && (
        <ToolButton
          icon={Fuel}
          label="Premix"
          onPress={() => navigate('Premix', {bikeId: bike.id})}
        />
      )}
      {bike && (
        <ToolButton icon={Ruler} label="Sag" onPress={() => navigate('Sag', {bikeId: bike.id})} />
      )}
      <ToolButton
        icon={ListChecks}
        label="Pre-ride"
        onPress={() => navigate('Checklist', {bikeId: bike?.id})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, paddingHorizontal: spacing.md}});
