/** German, French and Spanish headings, and the commonest Dutch, Italian and Portuguese ones, by field and without accents. They rank after the English ones. */
type Translations = Record<string, string>;

const NOTES =
  'bemerkung, bemerkungen, anmerkungen, notizen, remarques, commentaires, notas, observaciones, opmerking, opmerkingen, observacoes';
const PHONE =
  'handy, handynummer, mobil, mobiltelefon, portable, telephone portable, telephone mobile, movil, telefono movil, celular, telefon, telefonnummer, telefon geschaftlich, telefono, telefoon, mobiel, cellulare, telefone';
const LENGTH = 'dauer, duree, duracion, duur, durata, duracao';
export const SET = 'motiv, decor, decorado, ambiente';
const DESCRIPTION = 'beschreibung, inhalt, resume, descripcion';
const SCENE: Translations = {
  sceneNumber: 'szene, bild, sequence, escena, secuencia, seq, scena, cena',
  setting: 'i/a, innen/aussen',
  timeOfDay: 'tag/nacht, stimmung, effet, jour/nuit, dia/noche, t/n, j/n, luce',
  pageEighths: 'seiten, paginas, pags',
  cast: 'rollen, darsteller, personnages, comediens, personajes, actores, reparto, modelo, modelos, mannequin, mannequins, personaggi, elenco',
};

export const CREW: Translations = {
  personName: 'nom, nom complet, nombre, nombre completo, nombre y apellidos, nome, naam, darsteller, comedien',
  firstName: 'vorname, prenom, voornaam',
  lastName: 'nachname, nom de famille, apellido, apellidos, achternaam, cognome, sobrenome',
  role: 'funktion, rolle, poste, fonction, puesto, cargo, rol, functie, ruolo, funcao',
  department: 'abteilung, gewerk, departement, departamento',
  email: 'email adresse, courriel, adresse email, adresse mail, adresse de messagerie, correo, correo electronico',
  phone: PHONE,
  otherPhone: PHONE,
  callTime: 'arbeitsbeginn, beginn, uhrzeit, convocation, heure, citacion, llamado, hora',
  pickUpTime: 'abholung',
  makeUpTime: 'maske, hmc, maquillage, maquillaje',
  onSetTime: 'drehfertig, pat',
  birthDate: 'geburtsdatum, geb datum, geboren, geboren am, date de naissance, ne le, nee le, fecha de nacimiento',
  age: 'alter, edad',
  notes: NOTES,
};

export const SHOTS: Translations = {
  sceneLabel: 'szene, escena, secuencia',
  label: 'einstellung, einst, plan, plano, toma',
  description: 'beschreibung, inhalt, handlung, descripcion, accion',
  plannedMinutes: `${LENGTH}, zeit, temps, tiempo`,
  size: 'einstellungsgrosse, grosse, valeur, valeur de plan, cadrage, tipo de plano, encuadre',
  movement: 'kamerabewegung, bewegung, mouvement, movimiento',
  lens: 'objektiv, brennweite, focale, objectif, optica, lente',
  notes: NOTES,
};

export const SCHEDULE: Translations = {
  ...SCENE,
  date: 'datum, drehtag, jour, fecha, dia, data',
  plannedStart:
    'beginn, von, zeit, uhrzeit, debut, heure de debut, heure, horaire, horaires, inicio, hora de inicio, hora, horario, tijd, ora, orario',
  end: 'ende, bis, fin, heure de fin, hora de fin',
  plannedMinutes: LENGTH,
  sceneLabel: `titel, programm, programmpunkt, ablauf, was, titre, activite, titulo, actividad, wat, activiteit, onderdeel, attivita, atividade, ${SET}, ${DESCRIPTION}`,
  location: 'ort, drehort, wo, raum, lieu, salle, lugar, localizacion, sala, waar, locatie, luogo, local',
  notes: `${NOTES}, ${DESCRIPTION}`,
};

export const BUDGET: Translations = {
  name: 'kategorie, bezeichnung, posten, leistung, beschreibung, position, categorie, poste, designation, libelle, categoria, partida, rubro, concepto',
  quantity: 'menge, anzahl, quantite, qte, cantidad, cant, uds, unidades, aantal, quantita, qtd',
  periods: 'tage, jours, dias',
  rate: 'einzelpreis, tagessatz, preis, prix unitaire, pu, tarif, prix, precio unitario, precio',
  planned: 'geplant, gesamt, gesamtpreis, betrag, summe, kosten, prevu, montant, cout, presupuesto, importe, coste',
};

export const LOCATIONS: Translations = {
  name: `drehort, lieu, nom, localizacion, lugar, nombre, locatie, locacao, ${SET}`,
  address: 'adresse, anschrift, strasse, direccion, adres, indirizzo, endereco',
  city: 'stadt, ort, ville, ciudad',
  postcode: 'plz, code postal, codigo postal, cp',
  onSiteContactName: 'ansprechpartner, kontakt, contacto',
  onSiteContactPhone: PHONE,
  parking: 'parken, stationnement, aparcamiento',
  hospital: 'krankenhaus, hopital',
  lat: 'breite, latitud',
  lng: 'lange, longitud',
  coordinates: 'koordinaten, coordonnees, coordenadas',
};

export const SCRIPT: Translations = { ...SCENE, sceneLabel: SET, notes: `inhalt, resume, sinopsis, ${NOTES}` };
