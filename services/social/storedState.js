import {
  outboxRecord,
  socialCacheRecord,
} from '../../repositories/social/socialRecords';

export const readSocialState = ({ keyValueStore }) => ({
  cache: socialCacheRecord.read(keyValueStore),
  outbox: outboxRecord.read(keyValueStore),
});
