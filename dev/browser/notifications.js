const PERMISSION_KEY = 'notifications/permission';
const SCHEDULE_KEY = 'notifications/schedule';

const readSchedule = () => JSON.parse(sessionStorage.getItem(SCHEDULE_KEY)) ?? {};
const writeSchedule = (schedule) => sessionStorage.setItem(SCHEDULE_KEY, JSON.stringify(schedule));

/**
 * Keeps the schedule in sessionStorage and presents nothing. Permission is granted unless
 * PERMISSION_KEY holds another value. Loading the page with `?notification=ID` stands for a tap.
 */
export const notifications = {
  getPermission: async () => sessionStorage.getItem(PERMISSION_KEY) ?? 'granted',

  async requestPermission() {
    const isGranted = window.confirm('Allow Stayward to send you notifications?');
    sessionStorage.setItem(PERMISSION_KEY, isGranted ? 'granted' : 'denied');
  },

  listScheduledIds: async () => Object.keys(readSchedule()),

  scheduleNotification: async (notification) =>
    writeSchedule({ ...readSchedule(), [notification.id]: notification }),

  cancelNotification: async (id) => writeSchedule({ ...readSchedule(), [id]: undefined }),

  eraseNotifications: async () => sessionStorage.removeItem(SCHEDULE_KEY),

  subscribeToTaps(listener) {
    const url = new URL(window.location.href);
    const tappedId = url.searchParams.get('notification');
    if (tappedId) {
      url.searchParams.delete('notification');
      window.history.replaceState(null, '', url);
      listener(tappedId);
    }
    return () => {};
  },
};
