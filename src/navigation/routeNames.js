export const ROUTES = {
  SIGN_IN: 'SignIn',
  PASSWORD_RESET: 'PasswordReset',
  MAIN_TABS: 'MainTabs',
  LOADS: 'Loads',
  NEW_TICKET: 'NewTicket',
  HISTORY: 'History',
  SETTINGS: 'Settings',
  LOAD_DETAIL: 'LoadDetail',
  TICKET_DETAIL: 'TicketDetail',
  TICKET_CAPTURE: 'TicketCapture',
  NOTIFICATIONS: 'Notifications',
  CHANGE_PASSWORD: 'ChangePassword',
};
