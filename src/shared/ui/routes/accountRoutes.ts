export type AccountRoutes = {
  SignIn: undefined;
  EnterCode: { email: string };
  Account: undefined;
  DeleteAccount: undefined;
};
