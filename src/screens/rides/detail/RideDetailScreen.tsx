import type {Ride} from '@roostline/core/records/rides';
import {splitIntoLines} from '@roostline/core/rides/samples';
import Share2 from 'lucide-react-native/icons/share-2';
import {type ReactElement, useMemo, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useAccount} from '../../../account/useAccount';
import {Card} from '../../../components/Card';
import {Deferred} from '../../../components/Deferred';
import {Notice} from '../../../components/feedback/Notice';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {useIsLandscape} from '../../../components/hooks/useIsLandscape';
import {IconButton} from '../../../components/IconButton';
import {Fill} from '../../../components/layout/Row';
import {Screen, screenContentStyle} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {exportRide} from '../../../gpx/exportGpx';
import type {ScreenProps} from '../../../navigation/params';
import type {NumberedEvent} from '../../../rides/rideFocus';
import {getRideTitle} from '../../../rides/rideTime';
import {colors, radii, spacing} from '../../../theme';
import {RideHoursPanel} from '../../garage/shared/RideHoursPanel';
import {PlannedComparison} from '../../map/ride/PlannedComparison';
import {RideGuard} from '../RideGuard';
import {RideChart} from '../track/RideChart';
import {TrackPlaceholder} from '../track/TrackPlaceholder';
import {getRideViewKey, useRideView} from '../track/useRideView';
import {AboutSection} from './AboutSection';
import {Breakdown, type BreakdownTab} from './Breakdown';
import {FiguresCard} from './FiguresCard';
import {MapPreview} from './MapPreview';
import {RideActions} from './RideActions';
import {SummaryHeader} from './SummaryHeader';

const CHART_HEIGHT = 120;

/**
 * The map stays in view while the rest scrolls, because the chart and the lists move its markers.
 */
function RideDetail({ride, isSummary}: {ride: Ride; isSummary?: boolean}): ReactElement {
  const account = useAccount();
  const isLandscape = useIsLandscape();
  const view = useRideView(ride);
  const analysis = view.track?.analysis;
  const isComplete = view.status === 'complete';
  const riddenLines = useMemo(
    () => (analysis && isComplete ? splitIntoLines(analysis.samples) : []),
    [analysis, isComplete],
  );
  const [chosenTab, setChosenTab] = useState<BreakdownTab>();
  const scrollView = useRef<ScrollView>(null);
  const figuresHeight = useRef(0);
  const share = useAsyncAction(() => view.track && exportRide(account, ride, view.track.points));

  function revealEvent(event: NumberedEvent): void {
    view.focusEvent(event);
    setChosenTab(event.kind);
    scrollView.current?.scrollTo({y: figuresHeight.current + spacing.md});
  }

  const title = isSummary ? 'Ride summary' : getRideTitle(ride);
  const shareButton = (
    <IconButton
      icon={Share2}
      label="Export GPX"
      isDisabled={!isComplete || share.isRunning}
      onPress={share.run}
    />
  );
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={title} actions={shareButton} />}>
      <Fill style={isLandscape && styles.panes}>
        <View style={[styles.map, isLandscape ? styles.sideMap : styles.topMap]}>
          {analysis ? (
            <Deferred>
              <MapPreview view={view} analysis={analysis} onEventPress={revealEvent} />
            </Deferred>
          ) : (
            <TrackPlaceholder state={view} />
          )}
        </View>
        <Fill>
          <ScrollView
            ref={scrollView}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenContentStyle}>
            <View onLayout={event => (figuresHeight.current = event.nativeEvent.layout.height)}>
              <FiguresCard ride={ride} header={isSummary && <SummaryHeader view={view} />} />
            </View>
            {view.status === 'partial' && (
              <Notice
                tone="warning"
                message="Only part of the track has reached this phone."
                action={{label: 'Try again', onPress: view.reload}}
              />
            )}
            {analysis && (
              <Card style={styles.chart}>
                <RideChart view={view} samples={analysis.samples} height={CHART_HEIGHT} />
              </Card>
            )}
            <Deferred>
              <Breakdown view={view} chosenTab={chosenTab} onTabChange={setChosenTab} />
              <PlannedComparison ride={ride} riddenLines={riddenLines} />
              <AboutSection ride={ride} />
              <RideActions ride={ride} completeTrack={isComplete ? view.track : undefined} />
            </Deferred>
          </ScrollView>
          <View style={styles.footer}>
            <RideHoursPanel ride={ride} />
          </View>
        </Fill>
      </Fill>
    </Screen>
  );
}

export function RideDetailScreen({route}: ScreenProps<'RideDetail'>): ReactElement {
  const {rideId, isSummary} = route.params;
  return (
    <RideGuard rideId={rideId}>
      {ride => <RideDetail key={getRideViewKey(ride)} ride={ride} isSummary={isSummary} />}
    </RideGuard>
  );
}

const styles = StyleSheet.create({
  panes: {flexDirection: 'row'},
  map: {
    marginTop: spacing.xs,
    marginLeft: spacing.screen,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  topMap: {height: '32%', marginRight: spacing.screen},
  sideMap: {width: '46%'},
  chart: {paddingVertical: spacing.md},
  footer: {paddingHorizontal: spacing.screen, paddingVertical: spacing.sm},
});
