import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DocuBoxScreen } from '../screens/documents/DocuBoxScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Invoices" component={InvoicesScreen} />
      <Tabs.Screen name="DocuBox" component={DocuBoxScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
