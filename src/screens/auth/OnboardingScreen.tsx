import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/params';
import {BrandHeader} from './BrandHeader';

export function OnboardingScreen({navigation}: ScreenProps<'Onboarding'>): ReactElement {
  return (
    <Screen footer={<Button label="Skip" onPress={() => navigation.navigate('SignIn')} />}>
      <BrandHeader />
    </Screen>
  );
}
