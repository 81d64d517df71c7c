import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Directions, Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Button} from '../../components/Button';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {Logo} from '../../components/illustrations/Logo';
import {Fill, Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/params';
import {colors, spacing} from '../../theme';
import {GaragePicture, OfflinePicture, RidePicture} from './OnboardingPictures';

const PAGES = [
  {
    Picture: RidePicture,
    title: 'Know every ride',
    message:
      'Press Record and ride. Roostline finds your stops, turnarounds and lap times by itself.',
  },
  {
    Picture: GaragePicture,
    title: 'Never miss a service',
    message: 'Log hours in two taps, and see what each bike needs before your next ride.',
  },
  {
    Picture: OfflinePicture,
    title: 'Gloves on, no signal',
    message: 'Routes, maps and your emergency card work offline. It all syncs when you’re back.',
  },
] as const;

export function OnboardingScreen({navigation}: ScreenProps<'Onboarding'>): ReactElement {
  const isLandscape = useIsLandscape();
  const [pageIndex, setPageIndex] = useState(0);
  const {Picture, title, message} = PAGES[pageIndex] ?? PAGES[0];
  const isLastPage = pageIndex === PAGES.length - 1;

  const openSignIn = (): void => navigation.navigate('SignIn');
  const showNextPage = (): void => setPageIndex(Math.min(pageIndex + 1, PAGES.length - 1));
  const showPreviousPage = (): void => setPageIndex(Math.max(pageIndex - 1, 0));
  const swipe = Gesture.Race(
    Gesture.Fling().direction(Directions.LEFT).runOnJS(true).onStart(showNextPage),
    Gesture.Fling().direction(Directions.RIGHT).runOnJS(true).onStart(showPreviousPage),
  );

  return (
    <Screen
      header={
        <Row style={styles.header}>
          <Logo size={36} />
          <Fill>
            <Text variant="figure">Roostline</Text>
          </Fill>
          <Button variant="link" label="Skip" onPress={openSignIn} />
        </Row>
      }
      footer={
        <Button
          label={isLastPage ? 'Get started' : 'Next'}
          onPress={isLastPage ? openSignIn : showNextPage}
        />
      }>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={[styles.page, isLandscape && styles.landscapePage]}>
          <View style={[styles.picture, isLandscape && styles.landscapePicture]}>
            <Picture />
          </View>
          <View aria-live="polite" style={styles.texts}>
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text color="muted" align="center">
              {message}
            </Text>
            <Row
              accessible
              role="img"
              aria-label={`Page ${pageIndex + 1} of ${PAGES.length}`}
              style={styles.dots}>
              {PAGES.map((page, index) => (
                <View
                  key={page.title}
                  style={[styles.dot, index === pageIndex && styles.currentDot]}
                />
              ))}
            </Row>
          </View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.screen, paddingVertical: spacing.sm},
  page: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 32},
  landscapePage: {flexDirection: 'row'},
  picture: {width: '100%', maxWidth: 420, aspectRatio: 320 / 250},
  landscapePicture: {width: 280},
  texts: {flexShrink: 1, maxWidth: 340, gap: spacing.sm},
  dots: {justifyContent: 'center', marginTop: spacing.md},
  dot: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.outline},
  currentDot: {width: 24, backgroundColor: colors.accent},
});
