/** Prints the number of captured images as the run's last line. */
export default class ImageCountReporter {
    imageCount = 0;

    onTestEnd(_test, result) {
        this.imageCount += result.annotations.filter(annotation => annotation.type === 'image').length;
    }

    onExit() {
        console.log(`${this.imageCount} images in screenshots/`);
    }
}
