import { WEATHER_CONDITIONS, type WeatherCondition } from '../../days/dayOut';
import { createSearchKey } from '../../search/searchKey';
import { CSV_FIELDS, type CsvField } from './types';

// Each table holds comma-separated terms. Case, accents, spaces and punctuation are ignored.

const HEADER_TERMS: Record<CsvField, string> = {
  date: `date, climbed, date climbed, climbed on, climb date, ascent date, date of ascent, when,
    summit date, date summited, date completed, date hiked, hike date, first climbed, date time,
    datum, fecha, data, dato, dátum, datums, dyddiad, päivä, päivämäärä, kuupäev, dagsetning, tarih,
    tanggal, tarikh, ngày, дата, датум, ημερομηνία, ամսաթիվ, თარიღი, תאריך, تاريخ, التاريخ, تاریخ,
    तारीख, दिनांक, তারিখ, தேதி, วันที่, 日付, 登頂日, 登山日, 山行日, 年月日, 日期, 날짜, 일자`,
  peak: `peak, hill, mountain, summit, fell, peak name, hill name, mountain name, summit name,
    fell name, munro, corbett, graham, donald, wainwright, 14er, berg, gipfel, bergname, sommet,
    montagne, cima, vetta, montagna, monte, pico, cumbre, montaña, montanha, cume, cim, muntanya,
    mendia, gailurra, piek, topp, fjell, fjäll, bjerg, fjall, tindur, huippu, vuori, mägi, tipp,
    kalns, virsotne, kalnas, viršūnė, szczyt, góra, vrchol, hora, vrh, planina, csúcs, hegy, vârf,
    munte, maja, mali, mynydd, copa, zirve, dağ, gunung, puncak, núi, đỉnh, вершина, гора, връх, врх,
    κορυφή, βουνό, գագաթ, լեռ, მწვერვალი, მთა, פסגה, הר, قمة, جبل, قله, کوه, शिखर, पर्वत, শৃঙ্গ,
    சிகரம், ยอดเขา, 山, 山名, 山岳名, 山頂, 山峰, 산, 산 이름, 봉우리`,
  hillNumber: 'hill number, hill no, dobih, dobih number, dobih id',
  height: `height, elevation, elev, altitude, alt, metres, meters, feet, m, ft, höhe, hoehe, hauteur,
    altezza, quota, altitudine, altura, altitud, alçada, garaiera, hoogte, høyde, høgd, höjd, højde,
    hæð, korkeus, kõrgus, augstums, aukštis, wysokość, výška, visina, magasság, înălțime, lartësia,
    uchder, yükseklik, ketinggian, độ cao, высота, висота, височина, висина, υψόμετρο, բարձրություն,
    სიმაღლე, גובה, ارتفاع, الارتفاع, ऊँचाई, উচ্চতা, உயரம், ความสูง, 標高, 海拔, 高度, 높이, 고도`,
  lists: 'lists, list, liste, listen, listes, lista, listas, リスト',
  weather: `weather, conditions, weather conditions, wetter, météo, tiempo, clima, weer, vær, väder,
    vejr, veður, sää, ilm, pogoda, počasí, počasie, időjárás, vreme, vremea, tywydd, hava, cuaca,
    thời tiết, погода, καιρός, 天気, 天候, 天气, 天氣, 날씨`,
  temperature: `temperature, temp, temperatur, temperatura, temperatuur, lämpötila, teplota,
    hőmérséklet, sıcaklık, suhu, nhiệt độ, температура, θερμοκρασία, 気温, 温度, 溫度, 气温, 기온`,
  companions: `companions, companion, with, climbed with, who, who with, partner, partners, party,
    company, people, mit, begleitung, begleiter, teilnehmer, avec, compagnons, participants, con,
    compagni, compañeros, acompañantes, com, companheiros, met, med, seura, towarzysze, спутники,
    участники, 同行者, メンバー, 同伴, 동행`,
  notes: `notes, note, comment, comments, remarks, my log, log, description, memo, notizen, notiz,
    bemerkung, bemerkungen, kommentar, remarques, commentaire, commentaires, notas, comentarios,
    observaciones, observações, commenti, notities, opmerkingen, notater, anteckningar, noter,
    muistiinpanot, notatki, uwagi, poznámky, poznámka, opombe, bilješke, megjegyzés, nodiadau,
    notlar, catatan, ghi chú, заметки, примечания, нотатки, бележки, σημειώσεις, הערות, ملاحظات,
    メモ, 備考, 感想, 备注, 備註, 메모, 비고`,
};

/** These head the peak column only when no header in `HEADER_TERMS` does. */
const GENERIC_NAME_TERMS = `name, nom, nome, nombre, naam, navn, namn, nafn, nimi, nazwa, název,
  név, nume, ime, enw, nama, tên, название, назва, име, όνομα, 名前, 名称, 名稱, 이름`;

const WEATHER_TERMS: Record<WeatherCondition, string> = {
  clear: `clear, sun, sunny, sunshine, fine, clear sky, blue sky, sonnig, sonne, klar, soleil,
    ensoleillé, sereno, sole, sol, soleado, despejado, zonnig, ясно, 晴, 晴れ, 快晴, 맑음`,
  cloud: `cloud, clouds, cloudy, overcast, bewölkt, wolkig, bedeckt, nuageux, couvert, nuvoloso,
    nublado, bewolkt, облачно, 曇, 曇り, くもり, 多云, 흐림`,
  rain: `rain, rainy, raining, wet, showers, drizzle, regen, pluie, pioggia, lluvia, chuva, regn,
    дождь, 雨, 小雨, 비`,
  snow: 'snow, snowy, snowing, blizzard, schnee, neige, neve, nieve, sneeuw, snø, снег, 雪, 눈',
  wind: 'wind, windy, gale, gales, windig, vent, vento, viento, vind, ветер, 風, 強風, 바람',
  fog: `fog, foggy, mist, misty, clag, nebel, brouillard, nebbia, niebla, nevoeiro, туман, 霧, ガス,
    雾, 안개`,
  mixed: 'mixed, changeable, variable, wechselhaft, variabile',
};

const TOTALS_TERMS = `total, totals, subtotal, grand total, sum, count, average, summe, gesamt,
  totale, totaal, totalt, summa, suma, razem, celkem, итого, всего, 合計, 合计, 总计, 總計, 합계`;

const PUNCTUATION_PATTERN = /[_:：*#?°/]/g;
const BRACKETED_TEXT_PATTERN = /[([（].*[)\]）]/;
const UNIT_SUFFIX_PATTERN = /[\s_,/°]+(in\s)?(m|ft|metres|meters|feet|c|f|celsius|fahrenheit)\s*$/i;
/** No term is longer, so longer text needs no key. */
const MAX_TERM_LENGTH = 60;

/** Returns the form in which two spellings of a header or another term compare equal. */
export function createTermKey(text: string): string {
  return createSearchKey(text.replace(PUNCTUATION_PATTERN, ''));
}

function createTermLookup<Value extends string>(
  values: readonly Value[],
  getTerms: (value: Value) => string,
): (text: string) => Value | undefined {
  let valuesByKey: Map<string, Value> | undefined;
  return (text) => {
    valuesByKey ??= new Map(
      values.flatMap((value) =>
        getTerms(value)
          .split(',')
          .map((term) => [createTermKey(term), value] as const),
      ),
    );
    return text.length > MAX_TERM_LENGTH ? undefined : valuesByKey.get(createTermKey(text));
  };
}

const findHeaderTerm = createTermLookup([...CSV_FIELDS, 'genericName'], (field) =>
  field === 'genericName' ? GENERIC_NAME_TERMS : HEADER_TERMS[field],
);
const findTotalsTerm = createTermLookup(['totals'], () => TOTALS_TERMS);

export const findWeatherCondition = createTermLookup(
  WEATHER_CONDITIONS,
  (condition) => WEATHER_TERMS[condition],
);

/** Returns the field that `header` names, with or without a unit such as "(m)" or "_ft". */
export function findHeaderField(header: string): CsvField | 'genericName' | undefined {
  if (header.length > MAX_TERM_LENGTH) return undefined;
  return (
    findHeaderTerm(header) ??
    findHeaderTerm(header.replace(BRACKETED_TEXT_PATTERN, '').replace(UNIT_SUFFIX_PATTERN, ''))
  );
}

export function isTotalsLabel(text: string): boolean {
  return findTotalsTerm(text) !== undefined;
}
