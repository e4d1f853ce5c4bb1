export { GateScreen as default } from '@/components/access/GateScreen';
