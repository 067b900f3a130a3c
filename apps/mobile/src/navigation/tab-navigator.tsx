import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import CircleUserRound from 'lucide-react-native/icons/circle-user-round'
import FolderKanban from 'lucide-react-native/icons/folder-kanban'
import House from 'lucide-react-native/icons/house'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { CalendarScreen } from '../features/calendar/calendar-screen'
import { useUnreadCount } from '../features/chat/channel-queries'
import { ChatScreen } from '../features/chat/chat-screen'
import { HomeScreen } from '../features/home/home-screen'
import { ProfileScreen } from '../features/profile/profile-screen'
import { ProjectsTabScreen } from './projects-tab-screen'
import { TabBar } from './tab-bar'

const Tabs = createBottomTabNavigator()

const TABS = [
  { name: 'Home', icon: House, component: HomeScreen },
  { name: 'Projects', icon: FolderKanban, component: ProjectsTabScreen },
  { name: 'Chat', icon: MessageCircle, component: ChatScreen },
  { name: 'Calendar', icon: CalendarDays, component: CalendarScreen },
  { name: 'Profile', icon: CircleUserRound, component: ProfileScreen },
] as const

export function TabNavigator() {
  const badgeCounts = { Chat: useUnreadCount() }
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={TABS} badgeCounts={badgeCounts} />}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  )
}
