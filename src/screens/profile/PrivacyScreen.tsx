import Eye from 'lucide-react-native/icons/eye';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Images from 'lucide-react-native/icons/images';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Notice} from '../../components/feedback/Notice';
import {Columns} from '../../components/layout/Columns';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useAppSelector} from '../../store/hooks';
import {type Topic, TopicList} from './TopicList';

const COLLECTED_DATA_TOPICS: Topic[] = [
  {
    icon: MapPin,
    title: 'Location',
    text: 'Your position is read while you record, look at a map or open the Pit card. Only rides and routes are saved to your account.',
  },
  {
    icon: Mail,
    title: 'Contact details',
    text: 'Your e-mail is used to send sign-in codes. Your name and emergency contact are optional. A delivery address is kept with its order.',
  },
  {
    icon: HeartPulse,
    title: 'Health notes',
    text: 'They are optional, and used only to fill your Pit card. Like your positions, they are never written to a log.',
  },
  {
    icon: Images,
    title: 'Your content',
    text: 'Bikes, services, notes and photos are saved to your account so that they sync. The server strips location data from photos.',
  },
];

function listControlTopics(partnerName: string): Topic[] {
  return [
    {
      icon: Eye,
      title: 'Who else sees anything',
      text: `When you order, ${partnerName} gets the items and the delivery name, address and phone number. Map providers see your internet address and the areas you view. No other rider sees your data.`,
    },
    {
      icon: Trash,
      title: 'Taking it back',
      text: 'From Profile you can export everything, or delete your account. Deleting erases all records and photos within 30 days.',
    },
  ];
}

export function PrivacyScreen(): ReactElement {
  const partnerName = useAppSelector(state => state.serverConfig.partnerName);
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <Notice
        tone="ok"
        icon={ShieldCheck}
        message="Your data is linked to your account, and kept on your phone and our server. No ads and no analytics."
      />
      <Columns>
        <TopicList topics={COLLECTED_DATA_TOPICS} />
        <TopicList topics={listControlTopics(partnerName ?? 'the retailer')} />
      </Columns>
    </Screen>
  );
}
