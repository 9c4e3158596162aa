export const auth = {
  savePassword: 'Guardar contraseña',
  fields: {
    companyCode: 'Código de empresa',
    username: 'Usuario o correo',
    password: 'Contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    newPasswordHint: 'Al menos %{minLength} caracteres.',
    code: 'Código',
  },
  validation: {
    companyCodeRequired: 'Escriba el código de su empresa.',
    usernameRequired: 'Escriba su usuario o correo.',
    passwordRequired: 'Escriba su contraseña.',
    passwordTooShort: 'Use al menos %{minLength} caracteres.',
    passwordTooLong: 'Esa contraseña es demasiado larga. Use una más corta.',
    codeInvalid: 'Escriba los %{codeLength} dígitos del correo.',
  },
  signIn: {
    title: 'Iniciar sesión',
    tagline: 'Cargas y tickets, incluso sin señal.',
    forgotPassword: '¿Olvidó su contraseña?',
    noAccount: '¿No tiene cuenta? Pídala a su empresa.',
    busy: 'Iniciando sesión…',
    connectionNeeded: 'Se necesita conexión para iniciar sesión',
    ticketsKept: {
      one: '%{count} ticket sigue guardado en este dispositivo. Se enviará cuando vuelva a iniciar sesión.',
      other:
        '%{count} tickets siguen guardados en este dispositivo. Se enviarán cuando vuelva a iniciar sesión.',
    },
  },
  reset: {
    title: 'Restablecer contraseña',
    requestDescription:
      'Le enviaremos un código por correo. Si su cuenta no tiene correo, pida una contraseña nueva a despacho.',
    sendCode: 'Enviar código',
    codeTitle: 'Revise su correo',
    codeDescription:
      'Si la cuenta %{username} tiene correo, recibirá un código de %{codeLength} dígitos. Es válido por 15 minutos.',
    resendCode: 'Enviar otro código',
    codeRequested: 'Se solicitó un código nuevo',
    done: 'Contraseña cambiada. Inicie sesión con la nueva.',
  },
  change: {
    title: 'Cambiar contraseña',
    description: 'Su sesión sigue abierta aquí. Se cerrará en sus otros dispositivos.',
    done: 'Contraseña cambiada',
  },
};
