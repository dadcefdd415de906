/** Returns the analyses that `lab` offers for one specialty and sample type. */
export function getOfferedAnalyses(lab, specialty, sampleType) {
  return lab.analyses.filter((analysis) => {
    const acceptsSampleType =
      analysis.sampleTypes.length === 0 || analysis.sampleTypes.includes(sampleType);
    return analysis.specialty === specialty && acceptsSampleType;
  });
}
