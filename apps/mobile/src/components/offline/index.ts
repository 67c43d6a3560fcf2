export { useKeptForm } from './useKeptForm';
export { WaitingPanel } from './WaitingPanel';
