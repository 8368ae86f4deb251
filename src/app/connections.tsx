export { ConnectionsScreen as default } from '../screens/connections/connections-screen';
