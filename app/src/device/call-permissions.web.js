// The placeholder feed captures nothing, so a browser is not prompted; only a standing refusal counts.
const isAllowed = name =>
  navigator.permissions?.query({ name }).then(
    ({ state }) => state !== 'denied',
    () => true,
  ) ?? true;

export const askCallPermissions = async () => ({
  camera: await isAllowed('camera'),
  microphone: await isAllowed('microphone'),
});

// A page cannot open the browser's settings.
export const showPermissionSettings = null;
