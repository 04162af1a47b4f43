export const ADMIN_BASE_PATH = '/admin';
export const SIGN_IN_PATH = `${ADMIN_BASE_PATH}/sign-in`;
