export { deleteAccount, signOut } from './account-commands';
export { api } from './api';
export { firstUnit } from './device-choices';
export {
  currentAccount,
  restoreSignIn,
  serverAccess,
  useAccount,
  useSignIn,
  type ServerAccess,
} from './sign-in-state';
export { Welcome } from './Welcome';
