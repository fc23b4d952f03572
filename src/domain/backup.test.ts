import { backupFormSchema, isBackupReminderDue } from './backup';
import { DEFAULT_SETTINGS } from './settings';

const NOW = new Date('2027-02-01T12:00:00Z');
const getDaysAgo = dayCount =>
  new Date(NOW.getTime() - dayCount * 86_400_000).toISOString();

function isDue(settings, createdDaysAgo, updatedDaysAgo = createdDaysAgo) {
  const record = {
    id: 'record',
    createdAt: getDaysAgo(createdDaysAgo),
    updatedAt: getDaysAgo(updatedDaysAgo),
  };
  return isBackupReminderDue(
    { ...DEFAULT_SETTINGS, ...settings },
    [record],
    NOW,
  );
}

describe('the backup reminder', () => {
  it('waits 14 days after the first record', () => {
    expect([isDue({}, 13), isDue({}, 14)]).toEqual([false, true]);
  });

  it('is due when work followed a backup that is 14 days old', () => {
    expect(isDue({ lastBackupAt: getDaysAgo(14) }, 30, 1)).toBe(true);
  });

  it('is not due when nothing changed since the backup', () => {
    expect(isDue({ lastBackupAt: getDaysAgo(20) }, 30)).toBe(false);
  });

  it('returns 14 days after it was dismissed', () => {
    const results = [13, 14].map(dayCount =>
      isDue({ backupReminderDismissedAt: getDaysAgo(dayCount) }, 30),
    );
    expect(results).toEqual([false, true]);
  });
});

describe('the backup form', () => {
  const getMessages = (password, confirmation) =>
    backupFormSchema
      .safeParse({ password, confirmation })
      .error?.issues.map(issue => issue.message);

  it('counts code points toward the minimum of 8', () => {
    expect(getMessages('🔧'.repeat(7), '🔧'.repeat(7))).toEqual(['tooShort']);
  });

  it('refuses a confirmation that differs', () => {
    expect(getMessages('12345678', '12345679')).toEqual(['mismatch']);
  });
});
