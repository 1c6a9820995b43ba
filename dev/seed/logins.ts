import type { Login } from '../processes/api-server';

const PASSWORD = 'croquis2027';

export const STAFF_LOGIN: Login = {
  fullName: 'Ines Duarte',
  email: 'ines@example.com',
  password: PASSWORD,
};
export const STUDENT_LOGIN: Login = {
  fullName: 'Asha Verma',
  email: 'asha@example.com',
  password: PASSWORD,
};
