export const queryKeys = {
  account: ['account'],
  credits: ['credits'],
  formats: ['formats'],
  models: ['models'],
  serverReachability: ['serverReachability'],
  job: (modelId: string) => ['job', modelId],
  thumbnail: (modelId: string, isOffline: boolean) => ['thumbnail', modelId, isOffline],
  packageDirectory: (modelId: string) => ['packageDirectory', modelId],
  savedViews: (modelId: string) => ['savedViews', modelId],
  componentProperties: (packageId: string, componentIndex: number) => ['properties', packageId, componentIndex],
} as const;
