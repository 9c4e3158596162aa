export const selectSession = (state) => state.auth.session;
export const selectIsSignedIn = (state) => state.auth.session !== null;
export const selectToken = (state) => state.auth.session?.token;
export const selectDriver = (state) => state.auth.session?.driver;
export const selectCompany = (state) => state.auth.session?.company;
export const selectSessionEndNotice = (state) => state.auth.sessionEndNotice;
export const selectRememberedCompanyCode = (state) => state.preferences.companyCode;
