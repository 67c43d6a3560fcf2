export { Brand } from './Brand';
export { Crashed, DeadEnd, OnlyFor } from './DeadEnds';
export { useDestinations } from './destinations';
export { OfflineBanner } from './OfflineBanner';
export { CurrentTab, Pages } from './Pages';
export { SignedInShell } from './SignedInShell';
export { Toasts } from './Toasts';
