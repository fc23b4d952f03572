import type { RowReader } from '../../database/RowReader';
import { AppError } from '../../domain/errors';
import { isProActive } from '../../repositories/singletons';

export async function requirePro(reader: RowReader): Promise<void> {
  if (!(await isProActive(reader))) {
    throw new AppError('proRequired', 'The action needs proActive=true');
  }
}
