import {useNavigation} from '@react-navigation/native';
import type {Route} from '@roostline/core/records/routes';
import RouteIcon from 'lucide-react-native/icons/route';
import {type ReactElement, memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useDeferredItems} from '../../components/Deferred';
import {Notice} from '../../components/feedback/Notice';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {useImportGpx} from '../rides/import/useImportGpx';
import {RouteCard} from './shared/RouteCard';

const MAX_CARD_COUNT = 8;
const FIRST_FRAME_CARD_COUNT = 2;

/** The Map tab's short list: a row of cards in portrait, a column in landscape. */
export const SavedRoutes = memo(function SavedRoutesView({
  routes,
}: {
  routes: readonly Route[];
}): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const hasCompletedPull = useAppSelector(state => state.records.hasCompletedPull);
  const importGpx = useImportGpx();
  const listedRoutes = useDeferredItems(routes.slice(0, MAX_CARD_COUNT), FIRST_FRAME_CARD_COUNT);

  if (routes.length === 0) {
    return (
      <>
        <SectionHeader title="Saved routes" action={{label: 'Import GPX', onPress: importGpx}} />
        <Notice
          tone="muted"
          icon={RouteIcon}
          message={
            hasCompletedPull
              ? 'No routes yet. Plan one along real tracks, or just record where you ride.'
              : 'Your routes appear here once this phone has synced.'
          }
        />
      </>
    );
  }
  const isCarousel = !isLandscape && routes.length > 1;
  const cards = listedRoutes.map(route => (
    <RouteCard key={route.id} route={route} style={isCarousel && styles.carouselCard} />
  ));
  return (
    <>
      <SectionHeader
        title="Saved routes"
        action={{label: 'See all', onPress: () => navigation.navigate('RouteList')}}
      />
      {isCarousel ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.carouselContent}>
          {cards}
        </ScrollView>
      ) : (
        cards
      )}
    </>
  );
});

const styles = StyleSheet.create({
  carousel: {marginHorizontal: -spacing.screen},
  carouselContent: {gap: spacing.md, paddingHorizontal: spacing.screen},
  carouselCard: {width: 290},
});
