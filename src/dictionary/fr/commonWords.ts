import { parseList } from '../../domain/grammar';

/** Ordinary words that resemble a product, and so are never corrected to it. */
export const COMMON_WORDS = parseList(`
  accord, achat, aider, aimer, amende, amour, appel, arrêt, arrière, aussi,
  auteur, avant, avenue, bourse, bruit, cadeau, calme, carrière, celle, cette,
  chant, chaque, cible, coach, comme, compter, concert, congé, conte, copain,
  copine, coucher, couleur, couper, couple, courage, courir, cours, créer,
  crise, danger, délai, désert, dette, devoirs, domaine, école, élève, entier,
  entre, espace, étape, était, façon, faites, famille, fêtes, fille, final,
  fonction, force, forme, foule, futur, gagner, gauche, gérer, grave, hôtel,
  jeter, leçon, leurs, louer, lourd, lycée, malade, maman, manger, manque,
  marcher, mardi, marin, marque, métier, métro, mettre, météo, modèle, moins,
  monde, moyen, pages, paire, parti, perdre, phase, piste, place, planète,
  prison, privé, proche, public, quartier, raison, régler, rendez, rentrée,
  rester, retard, réunion, risque, rivière, route, scène, score, secteur,
  selon, semaine, série, sites, soirée, somme, sorte, souvent, sujet, talent,
  terme, terminer, thème, titre, tomber, travail, usage, utile, vacances,
  veille, villa, ville, visite, vivre, voisin, voiture, voler, votre, voyage`);
