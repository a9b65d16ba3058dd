interface ImportMeta {
  readonly env: { readonly EXPO_PUBLIC_API_URL?: string };
}
