import type {ReactElement} from 'react';
import {useIsLandscape} from '../../../components/hooks/useIsLandscape';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {SplitPanes} from '../../../components/layout/SplitPanes';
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
      <SplitPanes side={fields}>
        <TireMatchList form={form} header={isLandscape ? undefined : fields} />
      </SplitPanes>
    </Screen>
  );
}
