import Pencil from 'lucide-react-native/icons/pencil';
import {type ReactElement, useState} from 'react';
import {Deferred} from '../../components/Deferred';
import {IconButton} from '../../components/IconButton';
import {Columns} from '../../components/layout/Columns';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import type {ScreenProps} from '../../navigation/params';
import {BikeCard} from './card/BikeCard';
import {CurrentSetupCard} from './card/CurrentSetupCard';
import {EditMenuSheet} from './card/EditMenuSheet';
import {EmergencyCard} from './card/EmergencyCard';
import {NoBikeCard} from './card/NoBikeCard';
import {ExpiryNotices, RacePapersCard} from './card/RacePapersCard';
import {ToolButtons} from './card/ToolButtons';
import {useBikeTabs} from './card/useBikeTabs';
import {WorkshopCard} from './card/WorkshopCard';

export function PitCardScreen({route}: ScreenProps<'PitCard'>): ReactElement {
  const {bike, tabs, selectBike} = useBikeTabs(route.params?.bikeId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const editButton = (
    <IconButton icon={Pencil} label="Edit Pit card" onPress={() => setIsMenuVisible(true)} />
  );
  return (
    <Screen header={<ScreenHeader title="Pit card" actions={editButton} />}>
      <EmergencyCard />
      <ExpiryNotices />
      {bike && tabs.length > 1 && (
        <SegmentedTabs options={tabs} value={bike.id} onChange={selectBike} />
      )}
      <Columns>
        <>
          {bike ? <BikeCard bike={bike} /> : <NoBikeCard />}
          <Deferred>
            <ToolButtons bike={bike} />
            {bike && <CurrentSetupCard bikeId={bike.id} />}
          </Deferred>
        </>
        <Deferred>
          {bike && <WorkshopCard bike={bike} />}
          <RacePapersCard />
        </Deferred>
      </Columns>
      <EditMenuSheet
        bike={bike}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}
