// Starts the server's dev entry and Expo. Arguments go to `expo start`: `npm run dev -- --web`.
import concurrently from 'concurrently';

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'go run ./dev',
      cwd: 'server',
      prefixColor: 'magenta',
      // Puts the demo household's chores at plausible hours for this machine.
      env: {
        DEMO_TIME_ZONE:
          process.env.DEMO_TIME_ZONE ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
    },
    {
      name: 'expo',
      command: 'npx expo start {@}',
      cwd: 'app/dev',
      // Expo shows its QR code and reads its keys only when it has the terminal itself.
      raw: true,
      env: {
        // Expo's version checks and account calls fail without a network, and the app needs none.
        EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
        EXPO_PUBLIC_API_PORT: process.env.PORT,
      },
    },
  ],
  {
    additionalArguments: process.argv.slice(2),
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  },
);

result.catch(() => {
  process.exitCode = 1;
});
