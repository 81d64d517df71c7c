import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useIsLandscape} from '../../../components/hooks/useIsLandscape';
import {Fill} from '../../../components/layout/Row';
import {Screen, screenContentStyle} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import type {ScreenProps} from '../../../navigation/params';
import {CartButton} from '../shop/CartButton';
import {MatcherFields} from './MatcherFields';
import {TireMatchList} from './TireMatchList';
import {useMatcherForm} from './useMatcherForm';

export function TireMatcherScreen({route}: ScreenProps<'TireMatcher'>): ReactElement {
  const form = useMatcherForm(route.params);
  const isLandscape = useIsLandscape();
  const fields = <MatcherFields form={form} />;
  return (
    <Screen
      header={<ScreenHeader title="Tire matcher" actions={<CartButton />} />}
      isScrollable={false}>
      {isLandscape ? (
        <Fill style={styles.panes}>
          <Fill>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[screenContentStyle, styles.fields]}>
              {fields}
            </ScrollView>
          </Fill>
          <Fill>
            <TireMatchList form={form} />
          </Fill>
        </Fill>
      ) : (
        <TireMatchList form={form} header={fields} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({panes: {flexDirection: 'row'}, fields: {paddingRight: 0}});
