export const selectSession = (state) => state.session;
export const selectIsSignedIn = (state) => state.session !== null;
export const selectToken = (state) => state.session?.token;
export const selectDriver = (state) => state.session?.driver;
export const selectCompany = (state) => state.session?.company;
export const selectSessionEndNotice = (state) => state.sessionEndNotice;
export const selectRememberedCompanyCode = (state) => state.preferences.companyCode;
