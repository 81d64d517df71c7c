import {getBikeName} from '@roostline/core/garage/bikeName';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {searchServices} from '@roostline/core/garage/history/serviceHistory';
import type {PlanProgress} from '@roostline/core/garage/planStatus';
import type {ServiceRecord} from '@roostline/core/records/garage';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import {type ReactElement, useDeferredValue, useState} from 'react';
import {Button} from '../../../components/Button';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {SegmentedTabs} from '../../../components/SegmentedTabs';
import {useBikeSummary} from '../../../garage/hooks';
import type {ScreenProps} from '../../../navigation/params';
import {useAppDispatch} from '../../../store/hooks';
import {saveRecord} from '../../../store/records/edits';
import {TiresTab} from '../../parts/tires/TiresTab';
import {useLogHoursSheet} from '../hours/useLogHoursSheet';
import type {BikeTab} from '../params';
import {PlanCard} from '../plans/PlanCard';
import {ServiceCard} from '../services/ServiceCard';
import {INITIAL_ITEM_COUNT, OverviewList} from '../shared/OverviewList';
import {BikeOverview} from './BikeOverview';
import {HistoryHeader} from './HistoryHeader';
import {MaintenanceFooter} from './MaintenanceFooter';

const TABS: {value: BikeTab; label: string}[] = [
  {value: 'maintenance', label: 'Maintenance'},
  {value: 'history', label: 'History'},
  {value: 'tires', label: 'Tires'},
];

/** The tabs share one list, so that switching between them keeps the scroll position. */
function listTabItems(
  summary: BikeSummary,
  tab: BikeTab,
  query: string,
): readonly (PlanProgress | ServiceRecord)[] {
  if (tab === 'maintenance') {
    return summary.plans;
  }
  return tab === 'history' ? searchServices(summary, query) : [];
}

export function BikeDetailScreen({route, navigation}: ScreenProps<'BikeDetail'>): ReactElement {
  const {bikeId, tab = 'maintenance'} = route.params;
  const dispatch = useAppDispatch();
  const summary = useBikeSummary(bikeId);
  const logHours = useLogHoursSheet();
  const [query, setQuery] = useState('');
  // The list would replace its whole window of cards at once, so a new tab starts with one
  // screenful.
  const isSwitchingTab = useDeferredValue(tab) !== tab;
  if (!summary) {
    return <DeletedRecordScreen noun="bike" />;
  }
  const {bike} = summary;
  const items = listTabItems(summary, tab, query);
  const mainAction = bike.archivedAt
    ? {
        icon: ArchiveRestore,
        label: 'Return to garage',
        onPress: () => dispatch(saveRecord('bikes', {...bike, archivedAt: undefined})),
      }
    : {icon: Timer, label: 'Log hours', onPress: () => logHours.open(bikeId)};
  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit bike"
      onPress={() => navigation.navigate('BikeForm', {bikeId})}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={getBikeName(bike)} actions={editButton} />}
      isScrollable={false}>
      <OverviewList
        overview={
          <>
            <BikeOverview summary={summary} />
            <Button {...mainAction} />
          </>
        }
        isSearching={tab === 'history' && query !== ''}
        listHeader={
          <>
            <SegmentedTabs
              options={TABS}
              value={tab}
              onChange={value => navigation.setParams({tab: value})}
            />
            {tab === 'history' && (
              <HistoryHeader
                summary={summary}
                query={query}
                matchCount={items.length}
                onChangeQuery={setQuery}
              />
            )}
            {tab === 'tires' && <TiresTab bikeId={bikeId} />}
          </>
        }
        data={isSwitchingTab ? items.slice(0, INITIAL_ITEM_COUNT) : items}
        keyExtractor={item => ('plan' in item ? item.plan.id : item.id)}
        renderItem={({item}) =>
          'plan' in item ? (
            <PlanCard progress={item} summary={summary} />
          ) : (
            <ServiceCard service={item} summary={summary} />
          )
        }
        ListFooterComponent={tab === 'maintenance' ? <MaintenanceFooter summary={summary} /> : null}
      />
      {logHours.sheet}
    </Screen>
  );
}
