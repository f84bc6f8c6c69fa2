export const sample = {
  try: 'Try with sample data',
  banner: 'Sample data. These trades are made up.',
  remove: 'Remove sample',
} as const;
