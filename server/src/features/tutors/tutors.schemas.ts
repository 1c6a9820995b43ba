import { idParamsSchema, idSchema } from '../../http/common.schemas.ts';
import { userSchema } from '../users/users.schemas.ts';

export const tutorSchema = userSchema
  .pick({ id: true, fullName: true, photoKey: true })
  .meta({ id: 'Tutor', description: '`photoKey` is null unless the user can open the course' });

export const tutorParamsSchema = idParamsSchema.extend({ userId: idSchema });
