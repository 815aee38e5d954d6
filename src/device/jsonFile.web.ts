export async function shareJson(name: string, value: unknown): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([JSON.stringify(value, null, 2)]));
  link.download = `${name}.json`;
  link.click();
}
