export { MidiMonitorScreen as default } from '../screens/midi-monitor/midi-monitor-screen';
