import ExternalLink from 'lucide-react-native/icons/external-link';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {version} from '../../../package.json';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {Logo} from '../../components/illustrations/Logo';
import {Columns} from '../../components/layout/Columns';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Text} from '../../components/Text';
import {useDevices} from '../../device/devices';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {type Topic, TopicList} from './TopicList';

const OPENSTREETMAP_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

const PLANNER_CREDITS: Topic[] = [
  {
    icon: Route,
    title: 'Tracks in the planner',
    text: '© OpenStreetMap contributors, under the Open Database Licence',
  },
  {icon: Mountain, title: 'Route heights', text: 'NASA Shuttle Radar Topography Mission'},
];

export function AboutScreen(): ReactElement {
  const openUrl = useAsyncAction(useDevices().handoffs.openUrl);
  const mapLayers = useAppSelector(state => state.serverConfig.mapLayers);
  const layerCredits = mapLayers.map(({name, credit}) => ({
    icon: Layers,
    title: name,
    text: credit,
  }));
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <Columns>
        <Card style={styles.brand}>
          <Logo size={88} />
          <Text variant="title">Roostline</Text>
          <Text color="muted">{`Version ${version}`}</Text>
          <Text variant="caption" color="muted" align="center">
            A track on the map is not permission to ride it. Check local access rules.
          </Text>
        </Card>
        <>
          <SectionHeader title="Map credits" />
          <TopicList topics={[...layerCredits, ...PLANNER_CREDITS]} />
          <Button
            variant="pill"
            icon={ExternalLink}
            label="OpenStreetMap licence"
            onPress={() => openUrl.run(OPENSTREETMAP_LICENCE_URL)}
          />
          <Text variant="caption" color="muted" align="center">
            Set in Poppins (SIL Open Font Licence). Icons by Lucide (ISC licence).
          </Text>
        </>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({brand: {alignItems: 'center', gap: spacing.xs}});
