/** Opens the app on a device that allows notifications, and waits until it can receive pushes. */
export async function openAppWithPush(openApp, member, path) {
  let registration;
  const page = await openApp(member, path, {
    beforeLoad: (newPage) => {
      registration = newPage.waitForResponse('**/me/push-token', { timeout: 60_000 });
      return newPage.addInitScript(() =>
        localStorage.setItem('porchlight.dev.notificationPermission', 'granted'),
      );
    },
  });
  await registration;
  return page;
}
