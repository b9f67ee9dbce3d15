export { PrivatePlacePicker as default } from '@/components/privacy/PrivatePlacePicker';
