import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import MapIcon from 'lucide-react-native/icons/map';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import User from 'lucide-react-native/icons/user';
import Warehouse from 'lucide-react-native/icons/warehouse';
import {type ReactElement, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsKeyboardVisible} from '../components/hooks/useIsKeyboardVisible';
import {useIsLandscape} from '../components/hooks/useIsLandscape';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {colors, spacing} from '../theme';
import type {TabParams} from './params';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Garage: Warehouse,
  Rides: Activity,
  Map: MapIcon,
  Parts: ShoppingBag,
  Profile: User,
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: keyof TabParams;
  isSelected: boolean;
  isRail: boolean;
}

const TabButton = memo(function TabButtonView({
  routeKey,
  name,
  isSelected,
  isRail,
  navigation,
}: TabButtonProps): ReactElement {
  const Icon = TAB_ICONS[name];
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => {
        navigation.emit({type: 'tabPress', target: routeKey, canPreventDefault: true});
        navigation.navigate(name);
      }}
      style={isRail ? styles.railTab : styles.barTab}>
      {name === 'Map' ? (
        <View style={[styles.mapCircle, !isRail && styles.raised]}>
          <Icon size={26} color={colors.onAccent} />
        </View>
      ) : (
        <Icon size={24} color={colors[color]} />
      )}
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </Touchable>
  );
});

/** Five tabs with a large one in the middle; a rail at the left in landscape. */
export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement | null {
  const isRail = useIsLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible && !isRail) {
    return null;
  }
  const railStyle = [styles.rail, {paddingLeft: insets.left, paddingTop: insets.top}];
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.container, isRail ? railStyle : styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({key, name}, index) => (
        <TabButton
          key={key}
          routeKey={key}
          name={name as keyof TabParams}
          isSelected={index === state.index}
          isRail={isRail}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {borderColor: colors.card, backgroundColor: colors.inset},
  bar: {flexDirection: 'row', borderTopWidth: 1},
  rail: {borderRightWidth: 1},
  barTab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: spacing.sm,
  },
  railTab: {flexGrow: 1, width: 80, alignItems: 'center', justifyContent: 'center'},
  mapCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    borderWidth: 4,
    borderColor: colors.inset,
    backgroundColor: colors.accent,
  },
  raised: {marginTop: -18, marginBottom: -2},
});
