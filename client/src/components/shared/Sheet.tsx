export { Sheet, SheetHost } from './SlidingSheet';
