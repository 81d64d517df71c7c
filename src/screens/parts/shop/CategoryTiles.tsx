import {useNavigation} from '@react-navigation/native';
import {CATEGORIES} from '@roostline/core/catalogue/categories';
import {type ReactElement, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {useDeferredItems} from '../../../components/Deferred';
import {useIsLandscape} from '../../../components/hooks/useIsLandscape';
import {Text} from '../../../components/Text';
import {colors, radii, spacing} from '../../../theme';
import {PartPicture} from '../art/PartPicture';
import {CATEGORY_LABELS} from '../labels';

const FIRST_FRAME_TILE_COUNT = 6;

export const CategoryTiles = memo(function CategoryTilesView({
  bikeId,
}: {
  bikeId: string | undefined;
}): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const categories = useDeferredItems(CATEGORIES, FIRST_FRAME_TILE_COUNT);
  return (
    <View style={styles.grid}>
      {categories.map(category => (
        <Card
          key={category}
          onPress={() => navigation.navigate('PartSearch', {bikeId, category})}
          style={[styles.tile, isLandscape && styles.landscapeTile]}>
          <View style={styles.picture}>
            <PartPicture category={category} size={68} />
          </View>
          <Text variant="captionStrong" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {CATEGORY_LABELS[category]}
          </Text>
        </Card>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {flexGrow: 1, flexBasis: '30%', gap: 6, padding: 6, paddingBottom: spacing.sm},
  landscapeTile: {flexBasis: '15%'},
  picture: {alignItems: 'center', borderRadius: radii.small, backgroundColor: colors.inset},
});
