import type {GpxItem} from '@roostline/core/gpx/gpxItem';
import {type ReactElement, useState} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/layout/CardList';
import {Screen} from '../../../components/layout/Screen';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {importHeader} from './ImportStatus';
import {formatItemCounts} from './importText';
import {ItemRow} from './ItemRow';

interface ItemChooserProps {
  items: GpxItem[];
  onChoose: (items: GpxItem[]) => void;
}

/** Rides start checked, or the routes if the file has no ride. */
export function ItemChooser({items, onChoose}: ItemChooserProps): ReactElement {
  const formatter = useFormatter();
  const [checkedItems, setCheckedItems] = useState(() =>
    items.filter(item => item.kind === items[0]?.kind),
  );
  const isEveryItemChecked = checkedItems.length === items.length;

  function toggleItem(item: GpxItem): void {
    setCheckedItems(current =>
      current.includes(item) ? current.filter(other => other !== item) : [...current, item],
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={importHeader}
      footer={
        <Button
          label={`Import ${formatItemCounts(checkedItems, formatter)}`.trim()}
          isDisabled={checkedItems.length === 0}
          onPress={() => onChoose(checkedItems)}
        />
      }>
      <CardList
        data={items}
        extraData={checkedItems}
        renderItem={({item}) => (
          <ItemRow
            item={item}
            isChecked={checkedItems.includes(item)}
            onToggle={() => toggleItem(item)}
          />
        )}
        ListHeaderComponent={
          <SectionHeader
            title={`${items.length} in this file`}
            action={{
              label: isEveryItemChecked ? 'Select none' : 'Select all',
              onPress: () => setCheckedItems(isEveryItemChecked ? [] : items),
            }}
          />
        }
      />
    </Screen>
  );
}
