export type PictureName =
  | `bedroom-${1 | 2 | 3 | 4 | 5 | 6 | 7 | 8}`
  | `house-front-${1 | 2 | 3 | 4 | 5}`
  | `living-room-${1 | 2 | 3 | 4}`
  | `${'couch' | 'kitchen'}-${1 | 2 | 3}`
  | `${'balcony' | 'terrace' | 'dinner' | 'gathering'}-${1 | 2}`
  | 'hike-1'
  | `city-${'lisbon' | 'tokyo' | 'amsterdam' | 'nairobi'}`;

export function drawPicture(name: PictureName): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960"><title>${name}</title><path d="M0 0h1280v960H0z" fill="#F8DFC0"/><circle cx="900" cy="340" r="130" fill="#F2B155"/><path d="M0 700q400-200 1280 0v260H0z" fill="#7FA089"/><path d="M380 720V500l180-140 180 140v220z" fill="#C8623F"/></svg>`;
}
