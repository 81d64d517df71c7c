import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsKeyboardVisible} from '../../components/hooks/useIsKeyboardVisible';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {BrandHeader} from './BrandHeader';

interface SignInLayoutProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({title, message, footer, children}: SignInLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen header={<ScreenHeader title="Sign in" />} footer={footer}>
      <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
        {!isKeyboardVisible && <BrandHeader />}
        <View style={[styles.form, isLandscape && styles.landscapeForm]}>
          <View>
            <Text role="heading" aria-level={2} variant="figure">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
          </View>
          {children}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {gap: spacing.xl},
  landscapePanes: {flexDirection: 'row', alignItems: 'center'},
  form: {gap: spacing.md},
  landscapeForm: {flex: 1},
});
