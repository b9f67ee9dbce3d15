export { ActivityMap as default } from '@/components/map/ActivityMap';
