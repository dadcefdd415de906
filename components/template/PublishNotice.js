import OnlineOnlyBanner from "../account/OnlineOnlyBanner";
import Banner from "../ui/Banner";

/** Warns when the device is offline or a version after `baseVersion` has been published. */
export default function PublishNotice({ latestTemplate, baseVersion }) {
  const { version, publishedByName } = latestTemplate;
  return (
    <>
      <OnlineOnlyBanner action="publish" />
      {version > baseVersion && (
        <Banner
          message={`${publishedByName} published version ${version} after you began. Your draft doesn't include those changes.`}
        />
      )}
    </>
  );
}
