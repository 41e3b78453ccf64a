const offered = new Map<string, string>();

export async function offerJsonFile(name: string, json: string): Promise<void> {
  forgetOfferedFile(name);
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  offered.set(name, href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export function forgetOfferedFile(name: string): void {
  URL.revokeObjectURL(offered.get(name) ?? '');
}
