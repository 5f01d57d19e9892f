import { queryFirstRow } from '../sql';

export const hasCommandReceipt = async (executor, commandId) =>
  (await queryFirstRow(
    executor,
    'SELECT 1 FROM command_receipts WHERE command_id = ?',
    [commandId],
  )) !== null;

export const insertCommandReceipt = (executor, commandId) =>
  executor.query(
    'INSERT INTO command_receipts (command_id) VALUES (?) ON CONFLICT DO NOTHING',
    [commandId],
  );
