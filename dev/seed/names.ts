const GIVEN_NAMES = (
  'Berk Zeynep Emir Defne Kerem Azra Mert Nehir Arda Ecrin Yusuf Duru Eren Asya Kaan Yağmur Efe Ceren Alp Ela ' +
  'Çınar Melis Doruk İrem Umut Beren Batuhan Nisa Göktuğ Ilgın Oğuz'
).split(' ');
const PARENT_GIVEN_NAMES = 'Ayşe Mehmet Fatma Hakan Sevgi Mustafa Derya Serkan Gülay İbrahim Nurcan'.split(
  ' ',
);
const SURNAMES = (
  'Kaya Doğan Aksoy Polat Erdem Korkmaz Özkan Bulut Yavuz Keskin Şimşek Tekin Güler Ünlü Karaca Sezer Çakır ' +
  'Akın Toprak Duman Uysal Bozkurt Karaosmanoğlu Eren Sönmez Başaran Gündüz Altun Öztekin'
).split(' ');

export function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** The list lengths are coprime, so names repeat only after 899 indexes. */
export function createStudentName(index: number): string {
  return `${pickCyclically(GIVEN_NAMES, index)} ${pickCyclically(SURNAMES, index)}`;
}

export function createParentName(index: number, childName: string): string {
  return `${pickCyclically(PARENT_GIVEN_NAMES, index)} ${childName.split(' ').at(-1)}`;
}
